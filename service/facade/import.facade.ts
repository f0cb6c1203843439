export { formatUtcOffset } from "@/service/export/timestampFormat";
export { DATE_ORDERS } from "@/service/import/cells/dateText";
export { parseZoneText } from "@/service/import/zoneText";
