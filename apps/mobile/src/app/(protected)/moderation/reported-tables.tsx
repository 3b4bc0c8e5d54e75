export { ReportedTablesScreen as default } from "../../../components/moderation/QueueScreens";
