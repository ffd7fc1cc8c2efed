"""Families of linked members and relatives without an account."""
