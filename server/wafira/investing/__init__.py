"""What gold, sukuk, deposits and funds share."""
