export { SuspendedPlayersScreen as default } from "../../../components/moderation/TakenDownScreens";
