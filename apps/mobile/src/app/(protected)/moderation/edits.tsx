export { SuggestedEditsScreen as default } from "../../../components/moderation/QueueScreens";
