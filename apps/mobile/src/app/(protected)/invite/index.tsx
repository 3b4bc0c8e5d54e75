export { EnterCodeScreen as default } from "../../../components/invites/EnterCodeScreen";
