"""Record of administrator actions."""
