const MAX_OPEN_FLOWS = 4096;

/** What is remembered of each open flow. iOS may never report a close, so the oldest make room. */
export class OpenFlows<Value> extends Map<string, Value> {
  override set(id: string, value: Value): this {
    super.set(id, value);
    if (this.size > MAX_OPEN_FLOWS) this.delete(this.keys().next().value ?? id);
    return this;
  }
}
