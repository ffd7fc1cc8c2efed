"""Community posts, events and RSVPs."""
