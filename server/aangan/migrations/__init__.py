"""Schema migrations. A revision's file name starts with its id, and ids sort in upgrade order."""
