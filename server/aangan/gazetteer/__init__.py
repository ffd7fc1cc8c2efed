"""States and towns of India."""
