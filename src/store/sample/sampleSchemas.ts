export const SAMPLE_BASELINE_TEXT = `{
  "title": "Order",
  "type": "object",
  "required": ["id", "amount", "currency", "items"],
  "properties": {
    "id": { "type": "string", "maxLength": 64 },
    "amount": { "type": "number" },
    "currency": { "enum": ["EUR", "USD", "GBP"] },
    "note": { "type": "string" },
    "items": {
      "type": "array",
      "items": {
        "type": "object",
        "required": ["name", "quantity"],
        "properties": {
          "sku": { "type": "string" },
          "name": { "type": "string" },
          "quantity": { "type": "integer", "minimum": 1 }
        }
      }
    }
  }
}
`;

export const SAMPLE_CANDIDATE_TEXT = `{
  "title": "Order",
  "type": "object",
  "required": ["id", "amount", "currency", "items"],
  "properties": {
    "id": { "type": "string", "maxLength": 32 },
    "amount": { "type": "number", "exclusiveMinimum": 0 },
    "currency": { "enum": ["EUR", "USD", "GBP"] },
    "note": { "type": ["string", "null"] },
    "items": {
      "type": "array",
      "items": {
        "type": "object",
        "required": ["sku", "name", "quantity"],
        "properties": {
          "sku": { "type": "string", "default": "UNLISTED" },
          "name": { "type": "string" },
          "quantity": { "type": "integer", "minimum": 1 }
        }
      }
    }
  }
}
`;
