"""The development entry, with its stand-ins, test logins and demo data. It is never shipped."""
