"""Halls, hostels and temples, with their committees and posts."""
