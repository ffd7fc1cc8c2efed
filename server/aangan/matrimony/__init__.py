"""Matrimony profiles, search and interests."""
