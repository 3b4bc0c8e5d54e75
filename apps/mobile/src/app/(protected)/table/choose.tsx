export { ChooseTableScreen as default } from "../../../components/tables/ChooseTableScreen";
