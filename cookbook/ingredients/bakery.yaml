bread: { synonyms: [sandwich bread, toast], allergens: [gluten, soy], nutrientRef: ciqual:7200, gramsPerCup: 45, gramsPerUnit: { slice: 30 } }
white-bread: { synonyms: [white sandwich bread, Texas toast], parent: bread, substitutes: [whole-wheat-bread, sourdough-bread], allergens: [gluten, soy], nutrientRef: ciqual:7200, gramsPerCup: 45, gramsPerUnit: { slice: 28 } }
whole-wheat-bread: { synonyms: [wholemeal bread, brown bread, wheat bread], parent: bread, substitutes: [white-bread, multigrain-bread], allergens: [gluten, soy], nutrientRef: ciqual:7111, gramsPerCup: 45, gramsPerUnit: { slice: 32 } }
multigrain-bread: { synonyms: [granary bread, whole grain bread, seeded bread], parent: bread, substitutes: [whole-wheat-bread], allergens: [gluten, soy, sesame], nutrientRef: ciqual:7113, gramsPerUnit: { slice: 35 } }
sourdough-bread: { synonyms: [sourdough], parent: bread, substitutes: [country-bread, white-bread], allergens: [gluten], nutrientRef: usda:18029, gramsPerCup: 45, gramsPerUnit: { slice: 50 } }
country-bread: { synonyms: [crusty bread, Italian bread, rustic bread], parent: bread, substitutes: [sourdough-bread], allergens: [gluten], nutrientRef: ciqual:7100, gramsPerCup: 45, gramsPerUnit: { slice: 50 } }
rye-bread: { synonyms: [pumpernickel, pumpernickel bread], parent: bread, allergens: [gluten, soy], nutrientRef: ciqual:7125, gramsPerUnit: { slice: 32 } }
baguette: { plural: baguettes, synonyms: [French bread, French stick, French baguette], parent: bread, substitutes: [ciabatta], allergens: [gluten], nutrientRef: ciqual:7001, gramsPerCup: 45, gramsPerPiece: 250, gramsPerUnit: { slice: 15 } }
ciabatta: { plural: ciabattas, synonyms: [ciabatta bread], parent: bread, substitutes: [baguette], allergens: [gluten], nutrientRef: usda:18033, gramsPerCup: 45, gramsPerPiece: 270, gramsPerUnit: { slice: 30 } }
brioche: { synonyms: [brioche bread], substitutes: [challah], allergens: [gluten, eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7740, gramsPerCup: 45, gramsPerUnit: { slice: 38 } }
challah: { synonyms: [challah bread, egg bread], substitutes: [brioche], allergens: [gluten, eggs], strictestDiet: vegetarian, nutrientRef: usda:18027, gramsPerCup: 45, gramsPerUnit: { slice: 40 } }
focaccia: { allergens: [gluten], nutrientRef: usda:18973, gramsPerUnit: { slice: 57 } }
cornbread: { synonyms: [corn bread], allergens: [gluten, eggs, milk], strictestDiet: vegetarian }
gluten-free-bread: { name: gluten-free bread, allergens: [eggs], strictestDiet: vegetarian, nutrientRef: ciqual:7116, gramsPerUnit: { slice: 30 } }
bagel: { plural: bagels, allergens: [gluten, soy], nutrientRef: ciqual:7258, gramsPerPiece: 100 }
english-muffin: { name: English muffin, plural: English muffins, allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7257, gramsPerPiece: 57 }
crumpet: { plural: crumpets, allergens: [gluten] }
croissant: { plural: croissants, allergens: [gluten, eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7603, gramsPerPiece: 57 }
hamburger-bun: { plural: hamburger buns, synonyms: [burger bun, bun, bap, hamburger roll], substitutes: [brioche-bun], allergens: [gluten, soy, sesame], nutrientRef: ciqual:7259, gramsPerPiece: 50 }
brioche-bun: { plural: brioche buns, synonyms: [brioche roll], substitutes: [hamburger-bun], allergens: [gluten, eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7740, gramsPerPiece: 60 }
slider-bun: { plural: slider buns, synonyms: [Hawaiian roll], substitutes: [dinner-roll], allergens: [gluten, eggs, soy, milk], strictestDiet: vegetarian, nutrientRef: ciqual:7259, gramsPerPiece: 30 }
hot-dog-bun: { plural: hot dog buns, synonyms: [hot dog roll], allergens: [gluten, soy], nutrientRef: ciqual:7259, gramsPerPiece: 45 }
dinner-roll: { plural: dinner rolls, synonyms: [bread roll, roll], substitutes: [slider-bun], allergens: [gluten, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:18342, gramsPerPiece: 35 }
sub-roll: { plural: sub rolls, synonyms: [hoagie roll, hero roll, sandwich roll, bolillo], substitutes: [baguette], allergens: [gluten, soy], nutrientRef: usda:18349, gramsPerPiece: 85 }
pita: { plural: pitas, synonyms: [pita bread, pitta, pitta bread, Lebanese bread], substitutes: [flatbread, naan], allergens: [gluten], nutrientRef: ciqual:7180, gramsPerPiece: 60 }
naan: { plural: naans, synonyms: [naan bread], substitutes: [flatbread, pita], allergens: [gluten, eggs, soy, milk], strictestDiet: vegetarian, nutrientRef: usda:28307, gramsPerPiece: 90 }
flatbread: { plural: flatbreads, synonyms: [lavash, flat bread], substitutes: [pita, naan], allergens: [gluten], nutrientRef: ciqual:7180, gramsPerPiece: 70 } # nearest food
roti: { plural: rotis, synonyms: [chapati], allergens: [gluten], nutrientRef: usda:28285, gramsPerPiece: 45 }
flour-tortilla: { plural: flour tortillas, synonyms: [tortilla, wrap, tortilla wrap, wheat tortilla], allergens: [gluten], nutrientRef: ciqual:7815, gramsPerPiece: 45 }
large-flour-tortilla: { plural: large flour tortillas, synonyms: [burrito tortilla, burrito wrap], parent: flour-tortilla, allergens: [gluten], nutrientRef: ciqual:7815, gramsPerPiece: 70 }
whole-wheat-tortilla: { plural: whole wheat tortillas, synonyms: [wholemeal wrap], parent: flour-tortilla, allergens: [gluten], nutrientRef: usda:28295, gramsPerPiece: 45 }
corn-tortilla: { plural: corn tortillas, substitutes: [flour-tortilla], nutrientRef: usda:18363, gramsPerPiece: 24 }
pound-cake: { plural: pound cakes, synonyms: [Madeira cake], allergens: [gluten, eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23081, gramsPerCup: 80, gramsPerPiece: 340, gramsPerUnit: { slice: 45 } }
sponge-cake: { plural: sponge cakes, allergens: [gluten, eggs, milk], strictestDiet: vegetarian, nutrientRef: ciqual:23594, gramsPerUnit: { slice: 40 } }
angel-food-cake: { plural: angel food cakes, allergens: [gluten, eggs], strictestDiet: vegetarian }
