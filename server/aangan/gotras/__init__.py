"""Gotras and their spellings."""
