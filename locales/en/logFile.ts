export const logFile = {
  logFile: {
    refusalAtLine: "Line {{line}}: {{cause}}",
    refusal: {
      fileTooLarge:
        "This file is larger than the limit of 500 MB. Export a shorter period.",
      lineTooLong:
        "This line is longer than the limit of 64 kB. Export the log as CSV, with one reading a line.",
      workbook:
        "This is a workbook or an archive, not a text file. Export or save it as CSV.",
      pdf: "This is a PDF. Export the log as CSV from the logger's own program.",
      notText:
        "This file is not text in an encoding that Dewline reads. Export or save it as CSV (UTF-8).",
      noReadings:
        "No rows with a date, a time and a temperature were found. Export the readings as CSV, with commas, semicolons or tabs between the columns.",
      noHeader:
        "The columns have no names. Add a header row above this line, such as Time and Temperature (°C).",
      noTemperature:
        "This line is taken as the header, but names no measured temperature. Dew points, limits, minimums and maximums do not count. Put a header with a Temperature column directly above the readings.",
      unreadableTime:
        "The date and time cannot be read. Export or save them like 2026-10-25 14:30:00.",
      unreadableValue:
        "The temperatures are not plain numbers. Export or save them like 21.5.",
      impossibleValue:
        "None of the temperatures is possible. Check the probe, the unit, and that the header belongs to these rows.",
      clockUnset:
        "The readings are dated before 2001, so the logger's clock was not set. Correct the dates in the file.",
      futureTime:
        "The readings are dated in the future. Check the date order, and the clocks of the logger and this phone.",
      dateOrderMismatch:
        "This date does not fit the order of day, month and year used for the file. Choose another order, or write all dates alike.",
      missingDayPeriod:
        "The times use a 12-hour clock without AM and PM. Export them with a 24-hour clock.",
      extraCells:
        "Rows have more cells than the header. Give every column a name. If a comma is both separator and decimal mark, export with semicolons or decimal points.",
      conflict:
        "Many rows share a time but differ in temperature. Export one sensor at a time, with seconds.",
      overlap:
        "Many rows are out of time order. Sort the file by time, or export one sensor at a time.",
      secondTable:
        "A second table starts here. Save each table as a file of its own.",
      setAside:
        "These records were set aside because their times cannot be trusted. To transfer them, restore a backup instead.",
      tooManyChannels:
        "A file may hold at most 200 sensors and 500 columns. Export fewer at a time.",
    },
    skipped: {
      notData: "Text or a summary",
      noReading: "No temperature",
      unreadableValue: "Unreadable temperature",
      impossibleValue: "Impossible temperature or error code",
      unreadableTime: "Unreadable date or time",
      clockUnset: "The logger's clock was not set",
      futureTime: "Dated in the future",
      missingHour: "In the hour that the clock change skips",
      duplicate: "Repeats another row",
      conflict: "Same time as another row, different temperature",
      overlap: "In a period that earlier rows cover",
      extraCells: "More cells than the header",
      truncated: "The last line looks cut off",
    },
  },
};
