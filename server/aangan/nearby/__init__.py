"""Members within a radius."""
