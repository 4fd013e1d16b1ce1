"""Opens uploaded PDFs and photos.

Only `client` and `content` are imported by the server. The other modules run in a child process:
PDFium is not thread-safe, and a file that hangs or crashes a decoder must not take the server.
"""
