export { NoticeComposeScreen } from "./NoticeComposeScreen";
export { NoticeDetailScreen } from "./NoticeDetailScreen";
export { NoticeReadStatusScreen } from "./NoticeReadStatusScreen";
export { NoticesScreen } from "./NoticesScreen";
