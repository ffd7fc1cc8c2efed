"""Profiles, privacy, access levels and the directory."""
