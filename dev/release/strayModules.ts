/** Finds the modules that must not ship among a source map's `sources`, which start at the repository's root. */
export function strayModules(sources: string[]): string[] {
    const files = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
    // If Metro ever writes its paths another way, the check must fail rather than find nothing.
    if (!files.includes('index.ts')) throw new Error('The source map does not list index.ts, so it cannot be checked.');
    return files.filter((file) => /^(dev|e2e|server)\//.test(file));
}
