"""Routes of the admin panel."""
