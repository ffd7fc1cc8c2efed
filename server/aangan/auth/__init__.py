"""Accounts, one-time codes and signed-in devices."""
