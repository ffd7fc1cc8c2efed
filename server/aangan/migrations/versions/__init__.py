"""Revisions, applied in numeric order. A failed upgrade is undone by restoring a backup."""
