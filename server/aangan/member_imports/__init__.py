"""The association's member spreadsheet, kept as a private list for administrators."""
