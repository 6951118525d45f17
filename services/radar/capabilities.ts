import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const layerSchema = z.object({
  Name: z.string().default(''),
  Dimension: z.array(z.object({ name: z.string(), '#text': z.string().default('') })).default([]),
});

const capabilitiesSchema = z.object({
  WMS_Capabilities: z.object({
    Capability: z.object({ Layer: z.array(z.object({ Layer: z.array(layerSchema).default([]) })) }),
  }),
});

/** The times that a WMS GetCapabilities document lists, by layer name. */
export function readFrameTimes(xml: string): Record<string, number[]> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (tag) => tag === 'Layer' || tag === 'Dimension',
  });
  const { Capability } = capabilitiesSchema.parse(parser.parse(xml)).WMS_Capabilities;
  return Object.fromEntries(
    Capability.Layer.flatMap((group) => group.Layer).map(({ Name, Dimension }) => {
      const listed = Dimension.find(({ name }) => name === 'time')?.['#text'].split(',') ?? [];
      return [Name, listed.map((time) => Date.parse(time.trim())).filter(Number.isFinite)];
    }),
  );
}
