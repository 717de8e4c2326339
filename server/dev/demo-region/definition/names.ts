function splitList(list: string): string[] {
  return list.trim().split(/,\s+/);
}

/** In order of prominence: main roads are named first. */
export const PROMINENT_STREET_NAMES = splitList(`
  Victor Hugo, Jean Jaurès, de la Liberté, Pasteur, Gambetta, Émile Zola, Voltaire, Jean Moulin,
  Carnot, Marie Curie, Jules Ferry, Molière, Diderot, Lamartine, George Sand, Balzac, Condorcet,
  Louise Michel, Anatole France, Michelet, Montaigne, Rabelais, Descartes, Racine, Corneille,
  La Fontaine, Lavoisier, Ampère, Buffon, Berlioz, Claude Debussy, Maurice Ravel, Claude Monet,
  Paul Cézanne, Auguste Rodin, Berthe Morisot, Colette, Albert Camus, Jacques Prévert, Simone Veil,
  Olympe de Gouges, Lucie Aubrac, Saint-Exupéry, Jean Mermoz, Hélène Boucher, Gustave Eiffel,
  de Verdun, de Strasbourg, de la Paix, de la Résistance, des Alliés, de l'Europe, d'Alsace,
  de Bretagne, de Provence, d'Anjou, de Touraine, Mirabeau, Danton, Hoche, Kléber, Vauban, Colbert,
  Sully, Turgot, Montesquieu, Chateaubriand, Stendhal, Flaubert, Baudelaire, Verlaine, Rimbaud,
  Apollinaire, Alexandre Dumas, Ronsard, Blaise Pascal, Arago, Monge, Laplace, Fresnel, Cuvier,
  Parmentier, Denis Papin, Sophie Germain, Delacroix, Matisse, Gauguin, Renoir, Courbet, Bizet,
  Gounod, Gabriel Fauré, Erik Satie, Sarah Bernhardt, Édith Piaf, Marcel Pagnol, Jean Giono,
  Saint-Martin, Saint-Jacques, Saint-Nicolas, Saint-Pierre, Sainte-Catherine, Saint-Michel,
  Saint-Louis, Saint-Vincent, Sainte-Claire, Notre-Dame, des Augustins, des Cordeliers, des Jacobins,
  des Ursulines, des Capucins, du Chapitre, des Remparts, de la Monnaie, de l'Horloge, du Beffroi,
  des Orfèvres, des Drapiers, des Tonneliers, des Tisserands, des Potiers, des Bateliers,
  des Cordiers, des Vanniers, des Teinturiers, des Merciers, des Chapeliers, du Vieux Puits,
  du Lion d'Or, du Chat Perché, des Trois Rois, de la Poterne, du Four, du Moulin, du Pressoir,
  du Lavoir, de la Tuilerie, de la Verrerie, de la Corderie, de l'Abreuvoir, de la Croix Blanche,
  des Lilas, des Tilleuls, des Acacias, des Marronniers, des Platanes, des Peupliers, des Ormes,
  des Érables, des Charmes, des Saules, des Cèdres, des Cerisiers, des Amandiers, des Noyers,
  des Mûriers, des Glycines, des Camélias, des Magnolias, des Hortensias, des Iris, des Violettes,
  des Bleuets, des Coquelicots, des Genêts, des Bruyères, des Aubépines, des Jonquilles,
  des Mésanges, des Hirondelles, des Alouettes, des Fauvettes, des Rossignols, des Cigognes,
  des Vergers, des Sources, des Sablons, des Granges, du Coteau, du Bocage, du Belvédère,
  du Levant, du Ponant, de la Prairie, de la Clairière, de la Pépinière, de l'Ermitage, Beauséjour
`);

export const FIRST_NAMES = splitList(`
  Adèle, Albert, Alice, Amélie, André, Armand, Augustin, Blanche, Camille, Célestin, Charles,
  Clémence, Edmond, Élise, Ernest, Eugénie, Félix, Fernand, Gaston, Germaine, Henri, Hortense,
  Jeanne, Joseph, Léon, Lucien, Madeleine, Marcel, Marguerite, Mathilde, Octave, Pauline, René, Suzanne
`);

export const SURNAMES = splitList(`
  Allard, Aubry, Bailly, Barbier, Baudry, Beaumont, Bertin, Besnard, Blanchard, Bouvier, Brunet,
  Carpentier, Chauvin, Chevalier, Collin, Cordier, Delorme, Deschamps, Dufresne, Dumont, Duval,
  Fabre, Ferrand, Fleury, Fournier, Gaillard, Garnier, Gauthier, Girard, Granger, Guérin, Hamon,
  Hébert, Jacquet, Joubert, Lacroix, Lambert, Langlois, Laroche, Lemoine, Lenoir, Leroux, Maillard,
  Marchand, Ménard, Mercier, Monnier, Morel, Pasquier, Perrin, Picard, Poirier, Prévost, Renaud,
  Rivière, Rocher, Roussel, Sauvage, Tessier, Thibault, Vaillant, Vallée, Vasseur, Verdier, Vidal
`);
