export { SwitchesScreen as default } from "../../../components/notifications/SwitchesScreen";
