export { LogScreen as default } from "../../../components/moderation/LogScreen";
