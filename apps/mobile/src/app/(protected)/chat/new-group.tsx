export { NewGroupScreen as default } from "../../../components/groups/NewGroupScreen";
