"""Public information about the association and the server."""
