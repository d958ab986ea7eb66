// Replaces the global.css import, which only Metro can load. renderApp registers the styles.
