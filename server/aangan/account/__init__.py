"""Routes that act on a whole account, across features."""
