"""Upload and download routes, with the access rule of each photo purpose."""
