export { HiddenEditsScreen as default } from "../../../components/moderation/TakenDownScreens";
