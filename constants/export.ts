export const ALL_CSV_COLUMNS = {
  temperature: true,
  humidity: true,
  battery: true,
};

export const CSV_MIME_TYPE = "text/csv";
