export { describeRound } from "@/service/round/describeRound";
export { findMainIssue } from "@/service/round/entryOrder";
export { findAlerts } from "@/service/round/placeAlerts";
export {
  listRoundMembers,
  listSiteMembers,
  resolveRoundSite,
} from "@/service/round/roundMembers";
