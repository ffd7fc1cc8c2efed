"""Members' professional profiles."""
