export { NewTournamentScreen as default } from "../../../components/tournaments/NewTournamentScreen";
