@rem npm scripts say `exec` so that a signal to npm reaches Node. Windows has no such command, and finds this.
@%*
