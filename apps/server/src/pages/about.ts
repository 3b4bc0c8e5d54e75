import escapeHtml from "escape-html";

import type { Context } from "@edgeball/api";
import { readArticle } from "@edgeball/api/services/about/index";
import {
  ABOUT_TITLES,
  ABOUT_TOPICS,
  isAboutTopic,
  type ArticleSection,
} from "@edgeball/contract/about";

import { htmlPage } from "./layout";

const ABOUT_PATH = /^\/about\/([a-z-]+)\/?$/;
const FRONT_PATH = /^\/(about\/?)?$/;

const anchor = (url: string, label: string): string =>
  `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;

const sectionHtml = ({ heading, paragraphs, link }: ArticleSection): string =>
  [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`),
    link ? `<p>${anchor(link.url, link.label)}</p>` : "",
  ].join("");

const LINKS = ABOUT_TOPICS.map((topic) =>
  anchor(`/about/${topic}`, ABOUT_TITLES[topic]),
);
const NAVIGATION = `<nav>${LINKS.join("")}</nav>`;

/** The public pages that the stores ask for, and a front page that lists them. */
export function aboutPage(ctx: Context, path: string): string | undefined {
  if (FRONT_PATH.test(path))
    return htmlPage(
      "Find a table, find a partner, play today",
      `<p class="lead">Edgeball is a table tennis app for iPhone and Android.</p>${NAVIGATION}`,
    );

  const [, topic = ""] = ABOUT_PATH.exec(path) ?? [];
  if (!isAboutTopic(topic)) return undefined;
  const { lead, sections } = readArticle(ctx, topic);
  return htmlPage(
    ABOUT_TITLES[topic],
    `<p class="lead">${escapeHtml(lead)}</p>${sections.map(sectionHtml).join("")}${NAVIGATION}`,
  );
}
