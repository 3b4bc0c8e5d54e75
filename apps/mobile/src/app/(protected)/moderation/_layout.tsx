export { ModeratorStack as default } from "../../../components/moderation/ModeratorStack";
