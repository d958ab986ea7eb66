// Metro compiles the stylesheet for phones. Jest lays nothing out, so it needs none.
