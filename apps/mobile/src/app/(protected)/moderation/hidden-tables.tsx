export { HiddenTablesScreen as default } from "../../../components/moderation/TakenDownScreens";
