export { NewLeagueScreen as default } from "../../../components/leagues/NewLeagueScreen";
