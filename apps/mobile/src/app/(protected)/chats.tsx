export { ChatsScreen as default } from "../../components/chat/ChatsScreen";
