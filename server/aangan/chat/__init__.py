"""One-to-one conversations."""
