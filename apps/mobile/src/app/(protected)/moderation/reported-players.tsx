export { ReportedPlayersScreen as default } from "../../../components/moderation/QueueScreens";
