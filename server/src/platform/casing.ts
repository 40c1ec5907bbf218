// Names are camelCase in the code and snake_case in the database. Kysely's plugin alone would copy each query's
// whole tree to rename them, so the compiler renames them as it writes, and the plugin maps only the rows.
import {
  CamelCasePlugin,
  type PluginTransformQueryArgs,
  type PluginTransformResultArgs,
  PostgresDialect,
  PostgresQueryCompiler,
  type UnknownRow,
} from 'kysely';

class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  override transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({ name, key: this.camelCase(name) }));
    const rows = result.rows.map((row) => {
      const renamed: UnknownRow = {};
      for (const { name, key } of columns) renamed[key] = row[name];
      return renamed;
    });
    return Promise.resolve({ ...result, rows });
  }

  inDatabase(name: string): string {
    return this.snakeCase(name);
  }
}

export const camelCaseRows = new CamelCaseRows();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(camelCaseRows.inDatabase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): PostgresQueryCompiler {
    return new SnakeCaseCompiler();
  }
}
