"""Pure functions that compare text across scripts and spellings."""
