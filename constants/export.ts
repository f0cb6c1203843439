export const ALL_CSV_COLUMNS = {
  temperature: true,
  humidity: true,
  battery: true,
};
