"""Stored reports of abuse, with copies of the reported content."""
