export { NewTablesScreen as default } from "../../../components/moderation/QueueScreens";
