"""Validation and storage of uploaded photos."""
