import { z } from "zod";

/** The server shows each at /about/<topic>, and the app reads the same text. */
export const ABOUT_TITLES = {
  rules: "Community rules",
  privacy: "Privacy notice",
  "delete-account": "Delete your account",
  support: "Help and contact",
  credits: "Data credits",
};
export type AboutTopic = keyof typeof ABOUT_TITLES;
export const ABOUT_TOPICS = Object.keys(ABOUT_TITLES) as AboutTopic[];

export const isAboutTopic = (name: string): name is AboutTopic =>
  ABOUT_TOPICS.includes(name as AboutTopic);

const sectionSchema = z.object({
  heading: z.string(),
  paragraphs: z.array(z.string()),
  link: z.object({ label: z.string(), url: z.string() }).optional(),
});
export type ArticleSection = z.infer<typeof sectionSchema>;

export const articleSchema = z.object({
  lead: z.string(),
  sections: z.array(sectionSchema),
});
export type Article = z.infer<typeof articleSchema>;
