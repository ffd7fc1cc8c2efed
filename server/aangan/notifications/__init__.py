"""The in-app notification list, and delivery by push and SMS."""
